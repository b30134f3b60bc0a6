export { DataTransferSection } from './data-transfer-section';
export { dataTransferScreens } from './screens';
