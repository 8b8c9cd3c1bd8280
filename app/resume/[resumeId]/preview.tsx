export { PreviewScreen as default } from '../../../src/screens/preview/PreviewScreen';
