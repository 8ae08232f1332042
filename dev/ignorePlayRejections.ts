const PLAY_REJECTION = /play\(\) request was interrupted|no supported source/;

/**
 * The browser build of react-native-video drops the promise of `play()`, which rejects when a video is
 * paused before it starts or cannot load. The app learns of a real failure through `onError`.
 */
export function ignorePlayRejections(): void {
  window.addEventListener('unhandledrejection', (event) => {
    if (event.reason instanceof DOMException && PLAY_REJECTION.test(event.reason.message)) {
      event.preventDefault();
    }
  });
}
