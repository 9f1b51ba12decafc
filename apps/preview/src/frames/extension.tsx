import { ExtensionRoot } from '@aside/mobile/src/ExtensionRoot';
import { mount } from '../mount';
import './frame.css';

mount(<ExtensionRoot />);
