export { LogSessionScreen as default } from '../../components/sessions/log-session-screen.jsx';
