export { ResumesScreen as default } from '../../src/screens/resumes/ResumesScreen';
