import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';

import useFormScroller from './useFormScroller';

test('on iOS, the keyboard scrolls only the list that holds the focused field', () => {
  const [own, other] = ['own', 'other'].map((content) => {
    const scroller = renderHook(useFormScroller).result.current;
    scroller.current = { getInnerViewRef: () => content, scrollTo: jest.fn() };
    return scroller.current;
  });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (content, found, failed) => (content === 'own' ? found(20, 500) : failed()),
  });

  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } });
  expect(own.scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 452 }]] : []);
  expect(other.scrollTo).not.toHaveBeenCalled();
});
