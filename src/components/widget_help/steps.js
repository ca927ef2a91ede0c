import {
  GalleryIllustration,
  LongPressIllustration,
  PickerIllustration,
  ResizeIllustration,
} from './step_illustrations';

export const STEPS_BY_PLATFORM = {
  ios: [
    {
      title: 'Touch and hold',
      text: 'Hold an empty part of your Home Screen until the apps jiggle.',
      Illustration: LongPressIllustration,
    },
    {
      title: 'Find Jotfold',
      text: 'Tap +, or Edit and then Add Widget. Search for Jotfold.',
      Illustration: GalleryIllustration,
    },
    {
      title: 'Pick a size',
      text: 'Swipe to small, medium or large, then tap Add Widget.',
      Illustration: ResizeIllustration,
    },
    {
      title: 'Choose what it shows',
      text: 'Hold the widget, tap Edit Widget and choose a folder or note.',
      Illustration: PickerIllustration,
    },
  ],
  android: [
    {
      title: 'Touch and hold',
      text: 'Hold an empty part of your home screen, then tap Widgets.',
      Illustration: LongPressIllustration,
    },
    {
      title: 'Find Jotfold',
      text: 'Search for Jotfold and drag its widget to your home screen.',
      Illustration: GalleryIllustration,
    },
    {
      title: 'Choose what it shows',
      text: 'Tap a folder or note in the list that opens.',
      Illustration: PickerIllustration,
    },
    {
      title: 'Resize it',
      text: 'Hold the widget and drag its edges to see more.',
      Illustration: ResizeIllustration,
    },
  ],
};
