export { DocumentRow } from './components/DocumentRow';
export { CertificatesScreen } from './screens/CertificatesScreen';
