// Preview entry. The page shows the control panel and loads itself in an iframe, which runs the app
// with a fake device.

import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { createPhone } from './preview/phone/createPhone.js';
import PhoneScreen from './preview/phone/PhoneScreen.js';
import Preview from './preview/Preview.js';
import { PHONE_WINDOW_NAME } from './preview/windowName.js';

if (window.name === PHONE_WINDOW_NAME) {
  const phone = createPhone();
  window.footfall = phone;
  document.body.classList.add('phone-window');
  registerRootComponent(() => <PhoneScreen device={phone.device} services={phone.services} />);
} else {
  createRoot(document.getElementById('root')).render(<Preview />);
}
