require('fast-check').configureGlobal({ seed: 20270110 });
