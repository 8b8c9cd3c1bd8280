export { NewResumeScreen as default } from '../src/screens/newResume/NewResumeScreen';
