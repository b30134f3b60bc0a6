export { HomeScreen } from './home-screen';
export { TrackersSheet } from './trackers-sheet';
