export { WebRosterScreen as default } from '../../components/web/web-roster-screen.jsx';
