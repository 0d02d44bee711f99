export { HistoryScreen as default } from '../components/sessions/history-screen.jsx';
