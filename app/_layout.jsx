export { ErrorScreen as ErrorBoundary } from '../components/shell/error-screen.jsx';
export { RootLayout as default } from '../components/shell/root-layout.jsx';
