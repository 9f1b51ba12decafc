// First, so that the parts' styles override it.
import './page/base.css';
import { mount } from './mount';
import { applyPalettes } from './page/palettes';
import { Page } from './page/Page';

applyPalettes(document.documentElement);
mount(<Page />);
