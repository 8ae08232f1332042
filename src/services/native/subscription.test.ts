import { createBufferedEmitter } from './subscription';

test('F21: delivers an event that precedes the first listener', () => {
  const emitter = createBufferedEmitter<string>();
  const listener = jest.fn();
  emitter.emit('launch');

  emitter.subscribe(listener);

  expect(listener.mock.calls).toEqual([['launch']]);
});

test('F21: delivers a buffered event to one listener only', () => {
  const emitter = createBufferedEmitter<string>();
  const secondListener = jest.fn();
  emitter.emit('launch');
  emitter.subscribe(jest.fn());

  emitter.subscribe(secondListener);

  expect(secondListener).not.toHaveBeenCalled();
});

test('buffers only the latest event', () => {
  const emitter = createBufferedEmitter<string>();
  const listener = jest.fn();
  emitter.emit('first');
  emitter.emit('second');

  emitter.subscribe(listener);

  expect(listener.mock.calls).toEqual([['second']]);
});

test('does not buffer an event that a listener received', () => {
  const emitter = createBufferedEmitter<string>();
  const laterListener = jest.fn();
  const unsubscribe = emitter.subscribe(jest.fn());
  emitter.emit('tap');
  unsubscribe();

  emitter.subscribe(laterListener);

  expect(laterListener).not.toHaveBeenCalled();
});
