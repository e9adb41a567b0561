import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SwiperFlatList } from 'react-native-swiper-flatlist';

import { buildSite } from '@test/factories';
import { cacheLaunchData } from '@test/launchData';
import { advanceTime, pressControl } from '@test/render';
import { openSiteTab } from '@test/siteScreen';

const PHOTO_URLS = ['https://limni.example.org/a.jpg', 'https://limni.example.org/b.jpg'];

beforeEach(async () => {
  cacheLaunchData({ sites: [buildSite({ photos: PHOTO_URLS })] });
  await openSiteTab('Info');
  await pressControl('button', 'Photo 1 of 2');
});

function getViewerList() {
  return screen.UNSAFE_getAllByType(SwiperFlatList).at(-1);
}

async function doubleTapPhoto() {
  fireGestureHandler(getByGestureTestId(`double-tap ${PHOTO_URLS[0]}`));
  await advanceTime(1000);
}

async function dragPhotoDown(translationY: number) {
  fireGestureHandler(getByGestureTestId(`dismiss ${PHOTO_URLS[0]}`), [{ translationY }]);
  await advanceTime(1000);
}

it('counts the page after a swipe', () => {
  fireEvent(getViewerList(), 'changeIndex', { index: 1, prevIndex: 0 });

  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

it('suspends swiping while a photo is zoomed', async () => {
  await doubleTapPhoto();

  expect(getViewerList().props.disableGesture).toBe(true);
});

it('resumes swiping after zooming out', async () => {
  await doubleTapPhoto();

  await doubleTapPhoto();

  expect(getViewerList().props.disableGesture).toBe(false);
});

it('suspends swiping as soon as a second finger touches the photo', async () => {
  getByGestureTestId(`pinch ${PHOTO_URLS[0]}`).handlers.onTouchesDown({ numberOfTouches: 2 });
  await advanceTime();

  expect(getViewerList().props.disableGesture).toBe(true);
});

it('returns to the Info tab after a long drag down', async () => {
  await dragPhotoDown(160);

  expect(screen.getByRole('tab', { name: 'Info' })).toBeSelected();
});

it('stays open after a short drag down', async () => {
  await dragPhotoDown(40);

  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

it('returns to the Info tab on Close', async () => {
  await pressControl('button', 'Close');

  expect(screen.getByRole('tab', { name: 'Info' })).toBeSelected();
});
