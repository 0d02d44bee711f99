export { TeamSummaryScreen as default } from '../components/stopwatch/team-summary-screen.jsx';
