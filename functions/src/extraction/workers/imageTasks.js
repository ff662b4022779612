import { scanImage } from '../image/scanImage.js';
import { defineTasks } from './defineTasks.js';

export default defineTasks({ scanImage });
