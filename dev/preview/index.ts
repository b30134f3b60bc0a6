import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Skia reads CanvasKit when it is imported, so the app is imported after that has loaded.
async function startPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
  const { PreviewApp } = await import('./preview-app');
  registerRootComponent(PreviewApp);
}

void startPreview();
