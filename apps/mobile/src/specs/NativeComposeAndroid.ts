import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type Handover = {
  text?: string;
  /** Another app's content address, readable while the Compose activity lives. */
  imageUri?: string;
};

export interface Spec extends TurboModule {
  /** Whether the person is in Compose, rather than in the app, which shares its runtime. */
  isInFront(): boolean;
  /** What the Compose activity was opened with. It is given once. */
  takeHandover(): Promise<Handover>;
  /**
   * Leaves Compose the way it was entered: to the keyboard, the selection or the chooser. The text
   * stands in for the image where that cannot go.
   */
  deliver(text: string, imageUri: string | null): Promise<void>;
  /** Opens the chooser with the image, or else the text. */
  share(text: string, imageUri: string | null): Promise<void>;

  isKeyboardEnabled(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AsideComposeAndroid');
