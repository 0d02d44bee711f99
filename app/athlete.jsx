export { AthleteEditScreen as default } from '../components/roster/athlete-edit-screen.jsx';
