import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A phone without a motor refuses, and loses nothing by it. */
export const lightTap = () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
