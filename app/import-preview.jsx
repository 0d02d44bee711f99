export { ImportPreviewScreen as default } from '../components/import-export/import-preview-screen.jsx';
