import i18next from 'i18next';

// The page's `lang` selects the regional forms of Han characters and the screen reader's voice.
i18next.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});
