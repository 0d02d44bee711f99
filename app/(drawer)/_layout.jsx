export { DrawerLayout as default } from '../../components/shell/drawer-layout.jsx';
