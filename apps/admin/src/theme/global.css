@media print {
  .screen-only {
    display: none !important;
  }

  main {
    padding: 0 !important;
  }
}
