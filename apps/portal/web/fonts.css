/* Where ranges overlap the later face wins, so Home needs only the small core files. */
@font-face {
  font-family: Inter;
  src: url('./fonts/inter-regular-extended.woff2');
  font-weight: 400;
  font-display: swap;
  unicode-range: U+A1-17F, U+1A0-1B0, U+218-21B, U+1EA0-1EF9, U+20A0-20BF;
}
@font-face {
  font-family: Inter;
  src: url('./fonts/inter-regular-core.woff2');
  font-weight: 400;
  font-display: swap;
  unicode-range:
    U+20-7E, U+A0, U+A1, U+BF, U+B7, U+A3, U+A5, U+20AC, U+C1, U+C9, U+CD, U+D3, U+DA, U+D1, U+DC,
    U+E1, U+E9, U+ED, U+F3, U+FA, U+F1, U+FC, U+BA, U+2013, U+2014, U+2018, U+2019, U+201C, U+201D,
    U+2022, U+2026, U+2212, U+202F;
}
@font-face {
  font-family: Inter;
  src: url('./fonts/inter-semibold-extended.woff2');
  font-weight: 600;
  font-display: swap;
  unicode-range: U+A1-17F, U+1A0-1B0, U+218-21B, U+1EA0-1EF9, U+20A0-20BF;
}
@font-face {
  font-family: Inter;
  src: url('./fonts/inter-semibold-core.woff2');
  font-weight: 600;
  font-display: swap;
  unicode-range:
    U+20-7E, U+A0, U+A1, U+BF, U+B7, U+A3, U+A5, U+20AC, U+C1, U+C9, U+CD, U+D3, U+DA, U+D1, U+DC,
    U+E1, U+E9, U+ED, U+F3, U+FA, U+F1, U+FC, U+BA, U+2013, U+2014, U+2018, U+2019, U+201C, U+201D,
    U+2022, U+2026, U+2212, U+202F;
}
@font-face {
  font-family: Inter;
  src: url('./fonts/inter-bold-extended.woff2');
  font-weight: 700;
  font-display: swap;
  unicode-range: U+A1-17F, U+1A0-1B0, U+218-21B, U+1EA0-1EF9, U+20A0-20BF;
}
@font-face {
  font-family: Inter;
  src: url('./fonts/inter-bold-core.woff2');
  font-weight: 700;
  font-display: swap;
  unicode-range:
    U+20-7E, U+A0, U+A1, U+BF, U+B7, U+A3, U+A5, U+20AC, U+C1, U+C9, U+CD, U+D3, U+DA, U+D1, U+DC,
    U+E1, U+E9, U+ED, U+F3, U+FA, U+F1, U+FC, U+BA, U+2013, U+2014, U+2018, U+2019, U+201C, U+201D,
    U+2022, U+2026, U+2212, U+202F;
}
@font-face {
  font-family: Feather;
  src: url('./fonts/feather-all.woff2');
  font-display: block;
  unicode-range: U+E000-F8FF;
}
@font-face {
  font-family: Feather;
  src: url('./fonts/feather-core.woff2');
  font-display: block;
  unicode-range:
    U+F102, U+F104, U+F11E, U+F11F, U+F126, U+F127, U+F12C, U+F12F, U+F130, U+F139, U+F151, U+F163,
    U+F164, U+F16C, U+F17C, U+F184, U+F187, U+F193, U+F19C, U+F1A7, U+F1B3, U+F1B6, U+F1C8, U+F1C9,
    U+F1D6, U+F205, U+F214, U+F216, U+F217;
}
