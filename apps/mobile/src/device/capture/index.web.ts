import { JPEG, type Capture } from './types';

/** html2canvas, beneath view-shot, loads each image again and skips one that fails. */
function checkLoads({ src }: HTMLImageElement): Promise<void> {
  return Object.assign(new Image(), { src }).decode();
}

export const capture: Capture = async (view, size) => {
  const element = view as unknown as HTMLElement;
  const [{ captureRef }] = await Promise.all([
    import('react-native-view-shot'),
    ...Array.from(element.querySelectorAll('img'), checkLoads),
  ]);
  // It would also draw the view as small as its parent shows it. It copies the page before it
  // first waits, so the scaling is back before anything is painted.
  const { style } = element.parentElement as HTMLElement;
  const { transform } = style;
  style.transform = 'none';
  const dataUri = captureRef(view, { ...JPEG, ...size, result: 'data-uri' });
  style.transform = transform;
  return (await fetch(await dataUri)).arrayBuffer();
};
