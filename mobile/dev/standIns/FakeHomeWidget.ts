import type {
  HomeWidget,
  HomeWidgetContent,
} from 'services/homeWidget/homeWidget';

export class FakeHomeWidget implements HomeWidget {
  /** What the widget would show; null when it is cleared. */
  content: HomeWidgetContent | null = null;

  async update(content: HomeWidgetContent): Promise<void> {
    this.content = content;
  }

  async clear(): Promise<void> {
    this.content = null;
  }
}
