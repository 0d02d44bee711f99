@tailwind base;
@tailwind components;
@tailwind utilities;

/* In a browser, Tailwind's base styles would override `placeholderTextColor`. */
input::placeholder,
textarea::placeholder {
  color: var(--color-muted);
}
