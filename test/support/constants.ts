/** Installed on every simulated device, with the label "Video". */
export const VIDEO = 'com.example.video';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
