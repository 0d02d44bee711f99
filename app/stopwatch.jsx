export { StopwatchScreen as default } from '../components/stopwatch/stopwatch-screen.jsx';
