import { AppRoot } from '@aside/mobile/src/AppRoot';
import { phone } from '@aside/mobile/src/device/browser-phone';
import { mount } from '../mount';
import './frame.css';

mount(<AppRoot initialUrl={phone.launchUrl} />);
