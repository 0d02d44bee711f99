export { SharePreviewScreen as default } from '../components/share/share-preview-screen.jsx';
