export { PacesScreen as default } from '../../components/paces/paces-screen.jsx';
