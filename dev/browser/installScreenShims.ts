// On Android a covered screen keeps its layout, so its lists can be measured and scrolled. The web
// navigators hide it with `display: none`, which gives every row a height of 0.
const style = document.createElement('style');
style.textContent = `
  #root :is([hidden], [aria-hidden="true"])[style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }
`;
document.head.append(style);

export {};
