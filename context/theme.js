import { useSyncExternalStore } from "react";
import { Appearance, Platform, StyleSheet } from "react-native";
import { PALETTES, TYPE } from "../constants/theme";

const currentScheme = () => (Appearance.getColorScheme() === "light" ? "light" : "dark");

function onSchemeChange(listener) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

// In a browser useColorScheme subscribes anew on each render, and so can miss a change.
export const useScheme = () => useSyncExternalStore(onSchemeChange, currentScheme);

export const usePalette = () => PALETTES[useScheme()];

/** Makes a hook that gives a component's styles for the current scheme, each built once. */
export function themed(stylesFor) {
  const sheets = {};
  const sheetFor = (scheme) => (sheets[scheme] ??= StyleSheet.create(stylesFor(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}

// A phone scales points by the user's text size; a browser scales only rem.
const scalable = (points) => (Platform.OS === "web" ? `${points / 16}rem` : points);

export function typeStyle(variant) {
  const { size, line, font } = TYPE[variant];
  return { fontFamily: font, fontSize: scalable(size), lineHeight: scalable(line) };
}
