import NativeViewGestureHandler from 'react-native-gesture-handler/lib/module/web/handlers/NativeViewGestureHandler';

// On the web, gesture-handler cancels a drag when an active handler's class has its original name.
// A minified export renames the class; this does the same under the dev server.
Object.defineProperty(NativeViewGestureHandler, 'name', { value: 'ScrollHandler' });
