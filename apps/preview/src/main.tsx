import { mount } from './mount';
import { applyPalettes } from './page/palettes';
import { Page } from './page/Page';

applyPalettes(document.documentElement);
mount(<Page />);
