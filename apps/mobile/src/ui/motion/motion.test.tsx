import { act, render, screen } from '@testing-library/react-native';
import { MotiView } from 'moti';
import { AccessibilityInfo, AppState } from 'react-native';
import { Character } from '../cast/Character';
import { MotionGate } from './MotionGate';

let listeners;
const listen = (event, listener) => {
  listeners.push({ event, listener });
  return { remove: () => {} };
};
const emit = (name, value) =>
  act(() => listeners.filter(({ event }) => event === name).forEach(({ listener }) => listener(value)));
const moveAppTo = (state) => {
  AppState.currentState = state;
  emit('change', state);
};

const page = (active) => (
  <MotionGate active={active}>
    <Character condition="rain" isDay label="Rain" />
  </MotionGate>
);
const loops = () => screen.UNSAFE_queryAllByType(MotiView).length;

/** Breathing, and two curtains of rain. */
const RAIN_LOOPS = 3;

beforeEach(async () => {
  listeners = [];
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation(listen);
  jest.spyOn(AccessibilityInfo, 'addEventListener').mockImplementation(listen);
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(false);
  render(page(true));
  await act(async () => {});
  expect(loops()).toBe(RAIN_LOOPS);
});

test('no animation runs in the background', () => {
  moveAppTo('background');
  expect(loops()).toBe(0);
  moveAppTo('active');
  expect(loops()).toBe(RAIN_LOOPS);
});

test('no animation runs with reduce motion on, and the character stays', () => {
  emit('reduceMotionChanged', true);
  expect(loops()).toBe(0);
  expect(screen.getByRole('img', { name: 'Rain' })).toBeOnTheScreen();
});

test('no animation runs on a page that is out of sight', () => {
  screen.rerender(page(false));
  expect(loops()).toBe(0);
});
