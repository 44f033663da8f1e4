import * as skiaViews from './skiaViews';

/** On phones Skia is part of the app. */
export async function loadSkiaViews() {
  return skiaViews;
}
