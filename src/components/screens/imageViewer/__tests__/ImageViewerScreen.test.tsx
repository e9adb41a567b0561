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

it('counts the page after a swipe', () => {
  fireEvent(getViewerList(), 'changeIndex', { index: 1, prevIndex: 0 });

  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

it('suspends swiping only while a photo is zoomed', async () => {
  await doubleTapPhoto();
  expect(getViewerList().props.disableGesture).toBe(true);

  await doubleTapPhoto();
  expect(getViewerList().props.disableGesture).toBe(false);
});

it('returns to the Info tab on Close', async () => {
  await pressControl('button', 'Close');

  expect(screen.getByRole('tab', { name: 'Info' })).toBeSelected();
});
