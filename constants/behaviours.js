export const BEHAVIOUR_COLOURS = [
  { name: "Indigo", value: "#5A6F9F" },
  { name: "Teal", value: "#4F8F86" },
  { name: "Ochre", value: "#A77D43" },
  { name: "Plum", value: "#9F5F7C" },
  { name: "Green", value: "#5C8B67" },
  { name: "Blue", value: "#4F829D" },
];

export const BEHAVIOUR_ICONS = [
  { name: "Phone", value: "📱" },
  { name: "Game", value: "🎮" },
  { name: "Drink", value: "🍷" },
  { name: "Smoke", value: "🚬" },
  { name: "Food", value: "🍩" },
  { name: "Shopping", value: "🛍️" },
  { name: "Dice", value: "🎲" },
  { name: "Moon", value: "🌙" },
  { name: "Wave", value: "🌊" },
];
