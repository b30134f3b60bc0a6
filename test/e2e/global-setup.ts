export { buildPreview as default } from '../../dev/browser/serve-preview';
