import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  HomeWidget,
  WidgetContent,
  WidgetEvent,
} from '../../apps/mobile/src/services/home-widget';

export class FakeHomeWidget implements HomeWidget {
  readonly content: StoreApi<WidgetContent | null> = createStore<WidgetContent | null>(() => null);
  private isOnHomeScreen = false;
  private handleEvent?: (event: WidgetEvent) => Promise<void>;

  isAdded(): Promise<boolean> {
    return Promise.resolve(this.isOnHomeScreen);
  }

  showContent(content: WidgetContent): Promise<void> {
    this.content.setState(content, true);
    return Promise.resolve();
  }

  setEventHandler(handleEvent: (event: WidgetEvent) => Promise<void>): void {
    this.handleEvent = handleEvent;
  }

  addToHomeScreen(): Promise<void> {
    this.isOnHomeScreen = true;
    return this.emitEvent({ kind: 'refresh' });
  }

  async emitEvent(event: WidgetEvent): Promise<void> {
    await this.handleEvent?.(event);
  }
}
