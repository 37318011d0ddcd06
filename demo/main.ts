import { fillSampleHome } from './sampleHome';
import { startFilled } from './startFilled';

void startFilled(fillSampleHome);
