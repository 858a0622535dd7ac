export { ExplanationScreen } from './screens/ExplanationScreen';
export { ExplanationsScreen } from './screens/ExplanationsScreen';
export { ReflectionScreen } from './screens/ReflectionScreen';
