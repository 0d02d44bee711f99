export { SessionDetailScreen as default } from '../components/sessions/session-detail-screen.jsx';
