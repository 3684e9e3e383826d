@import 'fonts/nunito/400.css';
@import 'fonts/nunito/600.css';
@import 'fonts/poppins/500.css';
@import 'fonts/poppins/600.css';

/* Tokens: the values are in LOOK.md. */

:root {
  color-scheme: light dark;
  --background: light-dark(#f4f6f9, #040b11);
  --surface: light-dark(#fff, #0d1b2a);
  --border: light-dark(#e3e3ed, #1f3043);
  --input-border: light-dark(#8591a0, #5c6f85);
  --text: light-dark(#1b2430, #ebebf0);
  --muted: light-dark(#5b6470, #a4aebb);
  --primary: #006ec2;
  --destructive: #c62a20;
  --on-fill: #fff;
  --accent: #f2a93b;
  --scrim: #0009;
  --info: light-dark(#0062ad, #6cb8f5);
  --info-tint: light-dark(#e3f0fb, #0e2c47);
  --success: light-dark(#0b7a43, #5fd898);
  --success-tint: light-dark(#e2f5ea, #0c2e22);
  --warning: light-dark(#8a5200, #f6c062);
  --warning-tint: light-dark(#fff1d6, #33270d);
  --danger: light-dark(#b9251c, #ff9189);
  --danger-tint: light-dark(#fde8e6, #3a1719);
  --neutral-tint: light-dark(#ebeef2, #182838);
  --heading-font: Poppins, system-ui, sans-serif;
  --body-font: Nunito, Poppins, system-ui, sans-serif;
  --label-font: 500 0.75rem/1.5 var(--heading-font);
  --value-font: 500 0.875rem/1.55 var(--heading-font);
  --strong-font: 600 0.875rem/1.55 var(--heading-font);
  --control-height: 2.75rem;
  --card-padding: 1.25rem;
  --page-padding: 2rem;
  scroll-padding-top: 7rem;
}

/* Base */

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font: 400 0.9375rem/1.45 var(--body-font);
  overflow-wrap: break-word;
}
h1 {
  font: 600 1.5rem/1.35 var(--heading-font);
}
h2,
legend {
  font: 600 1.0625rem/1.4 var(--heading-font);
}
h3,
strong {
  font: var(--strong-font);
}
ul,
ol {
  padding: 0;
  list-style: none;
}
a {
  color: var(--info);
  text-underline-offset: 0.2em;
}
button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
time,
.no-wrap {
  white-space: nowrap;
}
small,
.caption {
  color: var(--muted);
  font: 400 0.8125rem/1.4 var(--body-font);
}
small {
  display: block;
}
:focus-visible {
  outline: 2px solid var(--info);
  outline-offset: 2px;
}
dt,
.label {
  color: var(--muted);
  font: var(--label-font);
}
.value {
  color: var(--text);
  font: var(--value-font);
}
.muted {
  color: var(--muted);
}
.multiline {
  white-space: pre-line;
}
.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: currentColor;
}
.with-icon {
  display: flex;
  gap: 0.375rem;
}
.with-icon > .icon {
  width: 1.4em;
  height: 1.4em;
  padding: 0.1em;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 1rem;
  min-width: 0;
}
.spread,
.actions,
.chips {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem;
}
.spread {
  justify-content: space-between;
}
.actions {
  justify-content: end;
}
.chips {
  gap: 0.375rem;
}

/* Tones */

.info,
.avatar,
.secondary {
  background: var(--info-tint);
  color: var(--info);
}
.success {
  background: var(--success-tint);
  color: var(--success);
}
.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.danger {
  background: var(--danger-tint);
  color: var(--danger);
}
.neutral,
.count {
  background: var(--neutral-tint);
  color: var(--muted);
}
.primary,
.badge {
  background: var(--primary);
  color: var(--on-fill);
}
.destructive {
  background: var(--destructive);
  color: var(--on-fill);
}

/* Buttons */

.button,
.icon-button,
.text-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: var(--control-height);
  font: var(--strong-font);
  text-decoration: none;
  white-space: nowrap;
  transition: filter 120ms;
}
.button {
  padding: 0 1.125rem;
  border-radius: 12px;
}
.button.neutral {
  color: var(--text);
}
.icon-button {
  width: var(--control-height);
  border: 1px solid var(--border);
  border-radius: 50%;
  background: var(--surface);
  color: var(--text);
}
.icon-button.unavailable {
  opacity: 0.4;
  pointer-events: none;
}
.text-button {
  margin-block: -0.625rem;
  border-radius: 8px;
  color: var(--info);
}
.text-button:hover {
  text-decoration: underline;
}
.destructive-text {
  color: var(--danger);
}
:is(.button, .icon-button):hover {
  filter: brightness(0.95);
}
:is(.button, .icon-button, .text-button):active {
  filter: brightness(0.85);
}
[aria-busy] button:not([type='button']) {
  opacity: 0.6;
  cursor: progress;
}
.skip-link {
  position: fixed;
  z-index: 3;
  inset: 0.75rem auto auto 0.75rem;
}
.skip-link:not(:focus) {
  translate: 0 -5rem;
}

/* Shared parts */

.card {
  padding: var(--card-padding);
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.chip,
.count,
.badge {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  padding: 0.1875rem 0.5rem;
  border-radius: 8px;
  font: var(--label-font);
  white-space: nowrap;
}
.chip .icon {
  width: 0.875rem;
  height: 0.875rem;
}
.count,
.badge {
  padding-block: 0.0625rem;
  vertical-align: 0.125rem;
}
.avatar,
.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 12px;
  font: var(--strong-font);
}
.identity,
.brand,
.account {
  display: flex;
  align-items: center;
  gap: 0.75rem;
}
:is(.identity, .brand, .account) > :nth-child(2) {
  flex: 1;
  min-width: 0;
}
.notice {
  display: flex;
  gap: 0.625rem;
  padding: 0.875rem var(--card-padding);
  border-radius: 16px;
  font-weight: 600;
}
.notice > div {
  min-width: 0;
}
.notice strong + p {
  font-weight: 400;
}
.illustration {
  display: grid;
  place-items: center;
  width: 6.5rem;
  height: 6.5rem;
  margin-bottom: 0.75rem;
  border-radius: 50%;
  background: var(--info-tint);
  color: var(--info);
}
.illustration .icon {
  width: 62%;
  height: 62%;
  padding: 14%;
  border-radius: 28%;
  background: var(--surface);
  rotate: -6deg;
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 0.375rem;
  max-width: 30rem;
  margin: auto;
  padding: 3rem 1rem;
  text-align: center;
}
.empty-state p {
  text-wrap: balance;
  color: var(--muted);
}
.empty-state .button {
  margin-top: 0.875rem;
}

/* Page frame */

.shell {
  display: grid;
  grid-template-columns: 15.5rem minmax(0, 1fr);
  min-height: 100vh;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 1.5rem;
  height: 100vh;
  padding: 1.5rem 1rem 1rem;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--surface);
}
.brand {
  padding-inline: 0.25rem;
  border-radius: 12px;
  color: inherit;
  text-decoration: none;
}
.brand strong {
  font-size: 1.0625rem;
  line-height: 1.3;
}
.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.125rem;
}
.sidebar nav .label {
  padding: 1.25rem 0.75rem 0.375rem;
}
.sidebar nav a,
.status-tabs a {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: var(--control-height);
  padding: 0 0.75rem;
  color: var(--muted);
  font: var(--value-font);
  text-decoration: none;
  white-space: nowrap;
  outline-offset: -2px;
}
.sidebar nav a {
  border-radius: 12px;
}
.sidebar nav a:hover {
  background: var(--neutral-tint);
}
.sidebar nav a[aria-current='page'] {
  background: var(--info-tint);
  color: var(--info);
}
.sidebar .badge {
  margin-left: auto;
}
.account {
  gap: 0.625rem;
  padding-top: 1rem;
  border-top: 1px solid var(--border);
}
.content {
  display: flex;
  flex-direction: column;
  gap: 1rem;
  width: 100%;
  max-width: 84rem;
  margin-inline: auto;
  padding: 1.5rem var(--page-padding) 3rem;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem 1rem;
}
.page-title {
  flex: 1 1 12rem;
  min-width: 0;
}
.two-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(21rem, 100%), 1fr));
  gap: 1rem;
}
.signed-out {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 1.5rem;
  min-height: 100vh;
  padding: 1.5rem;
}
.sign-in-card {
  --control-height: 3.25rem;
  display: grid;
  gap: 1.5rem;
  width: min(28rem, 100%);
  padding: 2.5rem;
  border-radius: 24px;
}
.sign-in-card h1 {
  margin-bottom: 0.375rem;
}
.sign-in-card .empty-state {
  padding: 0;
}
.sign-in-card:has(.empty-state) > img {
  display: none;
}

/* Forms */

input,
select,
textarea {
  width: 100%;
  min-height: var(--control-height);
  padding: 0.5rem 0.875rem;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font: var(--value-font);
  outline-offset: -1px;
}
:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}
select {
  padding-right: 2.25rem;
  appearance: none;
  background: url('chevron-down.svg') right 0.625rem center / 1.25rem no-repeat
    var(--surface);
  text-overflow: ellipsis;
}
textarea {
  padding-block: 0.75rem;
  font: inherit;
  resize: vertical;
}
::placeholder {
  color: var(--muted);
  font: 400 0.9375rem var(--body-font);
}
[aria-invalid='true'] {
  outline: 2px solid var(--danger);
}
fieldset {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 1rem;
  min-width: 0;
  padding: 0 0 1.25rem;
  border: 0;
  border-bottom: 1px solid var(--border);
}
legend {
  margin-bottom: 0.75rem;
  padding: 0;
}
.field {
  display: grid;
  align-content: start;
  gap: 0.375rem;
}
.field label {
  font: var(--value-font);
}
.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 600;
}
.code-field input {
  font-size: 1.375rem;
  font-weight: 600;
  letter-spacing: 0.5em;
  text-align: center;
}
.full-width {
  grid-column: 1 / -1;
}
.double-width {
  grid-column: span 2;
}
.form-card {
  display: grid;
  gap: 1.25rem;
  max-width: 48rem;
  padding: 1.5rem;
}
.form-card.narrow {
  max-width: 34rem;
}
.form-dialog {
  width: min(32rem, 100% - 2rem);
  margin: auto;
  padding: 1.75rem;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  color: inherit;
}
.form-dialog h2 + p {
  margin-top: -0.625rem;
}
::backdrop {
  background: var(--scrim);
}
.file-drop {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  padding: 1.75rem 1rem;
  border: 1.5px dashed var(--input-border);
  border-radius: 12px;
  text-align: center;
  overflow-wrap: anywhere;
}
.file-drop:is(:hover, :focus-within, :has(:valid)) {
  border: 1.5px solid var(--info);
  background: var(--background);
}
/* The transparent input covers the whole area, so it receives dropped files. */
.file-drop input {
  position: absolute;
  inset: 0;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.check-list {
  display: grid;
  gap: 0.5rem;
}
.check-list .icon {
  color: var(--success);
}

/* Lists */

.status-tabs {
  display: flex;
  overflow-x: auto;
  box-shadow: inset 0 -1px var(--border);
}
.status-tabs a {
  gap: 0.375rem;
  padding-inline: 0.625rem;
  border-bottom: 2px solid transparent;
}
.status-tabs a:hover {
  color: var(--text);
}
.status-tabs [aria-current='page'] {
  border-color: var(--info);
  color: var(--info);
}
.status-tabs [aria-current='page'] .count {
  background: var(--info-tint);
  color: inherit;
}
.table-card {
  padding: 0;
  overflow: auto;
}
.table-scroller {
  overflow-x: auto;
}
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem;
  padding: 1rem var(--card-padding);
  border-bottom: 1px solid var(--border);
}
.toolbar select {
  width: 11rem;
}
.search-box {
  position: relative;
  flex: 1 1 14rem;
}
.search-box .icon {
  position: absolute;
  inset: 0 auto 0 0.75rem;
  margin-block: auto;
  color: var(--muted);
}
.search-box input {
  padding-left: 2.5rem;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 0.75rem;
  font-weight: inherit;
  text-align: left;
}
tr > :first-child {
  padding-left: var(--card-padding);
}
tr > :last-child {
  padding-right: var(--card-padding);
}
thead th {
  color: var(--muted);
  font: var(--label-font);
  white-space: nowrap;
}
tbody tr,
.paging {
  border-top: 1px solid var(--border);
}
.dense tbody :is(th, td) {
  padding-block: 0.5625rem;
}
.numeric {
  text-align: right;
  white-space: nowrap;
}
.case-table :is(th, td).numeric {
  padding-right: 2rem;
}
.case-table tr > :first-child,
.case-table tr > :last-child {
  width: 28%;
  overflow-wrap: anywhere;
}
.linked-row {
  position: relative;
}
.linked-row:hover {
  background: var(--background);
}
.linked-row a {
  color: inherit;
  font: var(--strong-font);
  text-decoration: none;
}
.linked-row a::after {
  content: '';
  position: absolute;
  inset: 0;
}
.row-actions {
  flex-wrap: nowrap;
  gap: 1.5rem;
}
.paging {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  padding: 0.75rem var(--card-padding);
}
.paging p {
  flex: 1;
}
.problem-list {
  max-height: 26rem;
}
.problem-list td:last-child {
  width: 100%;
}

/* Visit report */

.report-header {
  position: sticky;
  z-index: 2;
  top: 0;
  margin: -0.75rem -0.25rem;
  padding: 0.75rem 0.25rem;
  background: var(--background);
}
.report-header .chips {
  gap: 0.625rem;
}
.report {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 20rem;
  align-items: start;
  gap: 1rem;
  margin-top: 0.25rem;
}
.report :target {
  outline: 2px solid var(--info);
  outline-offset: 3px;
  border-radius: 16px;
}
.flag-list {
  display: grid;
  gap: 0.875rem;
}
.flag-list li,
.timeline > li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 0.75rem;
}
.flag-list summary {
  width: fit-content;
  color: var(--info);
  cursor: pointer;
}
.facts {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 1rem;
}
.facts dt + dd {
  font: var(--value-font);
}
.visit-facts {
  grid-template-columns: repeat(auto-fit, minmax(11rem, 1fr));
}
.changed-value {
  gap: 0.125rem;
  color: var(--warning);
  font-size: 0.8125rem;
  font-weight: 600;
}
.diagrams {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0.75rem;
}
.diagram {
  display: block;
  margin-top: 0.25rem;
  width: 100%;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
}
.diagram text {
  fill: var(--muted);
  font: 500 11px var(--heading-font);
}
.diagram .warn {
  fill: var(--warning-tint);
  fill-opacity: 0.6;
  stroke: var(--warning);
  stroke-dasharray: 4 4;
}
.diagram .match {
  fill: var(--info-tint);
  stroke: var(--info);
  stroke-width: 1.5;
}
.diagram .accuracy {
  fill: var(--success);
  fill-opacity: 0.14;
}
.diagram .bearing {
  stroke: var(--muted);
  stroke-dasharray: 1 4;
  stroke-linecap: round;
}
.diagram .pin {
  fill: var(--info);
}
.diagram .start {
  fill: var(--success);
  stroke: var(--surface);
  stroke-width: 1.5;
}
.diagram .end {
  fill: var(--surface);
  stroke: var(--text);
  stroke-width: 2;
}
.diagram .photo {
  fill: var(--accent);
  stroke: var(--text);
}
.diagram .scale-bar {
  fill: none;
  stroke: var(--muted);
  stroke-width: 1.5;
}
.diagram .photo-label {
  fill: var(--text);
}
.diagram .photo-label line {
  stroke: var(--text);
}
.diagram .photo-label text {
  fill: var(--surface);
  font-size: 10px;
  text-anchor: middle;
}
.legend {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  gap: 0.25rem 1.125rem;
}
.legend li {
  display: flex;
  align-items: center;
  gap: 0.375rem;
}
.legend .icon {
  width: 1rem;
  height: 1rem;
  color: var(--info);
}
.swatch {
  width: 0.8125rem;
  height: 0.8125rem;
  border-radius: 50%;
}
.swatch.match {
  border: 1.5px solid var(--info);
  background: var(--info-tint);
}
.swatch.warn {
  border: 1px dashed var(--warning);
  background: var(--warning-tint);
}
.swatch.start {
  background: var(--success);
}
.swatch.accuracy {
  background: var(--success);
  opacity: 0.25;
}
.swatch.end {
  border: 2px solid var(--text);
  border-radius: 2px;
}
.swatch.photo {
  width: 0.5rem;
  height: 0.5rem;
  border: 1px solid var(--text);
  background: var(--accent);
}
.recording,
.recording .stack,
.gap-list {
  display: grid;
  gap: 0.5rem;
}
.gap-list li {
  display: flex;
  align-items: center;
  gap: 0.625rem;
}
.chunk-link {
  margin-inline: 0.25rem;
}
.player {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.5rem;
  border-radius: 12px;
  background: var(--background);
}
.player select {
  flex: none;
  width: 5.75rem;
  border-color: var(--border);
}
.player input {
  padding: 0;
  border: 0;
  appearance: none;
  background: linear-gradient(
      to right,
      var(--info) var(--progress, 0%),
      var(--border) 0
    )
    center / 100% 6px no-repeat;
  cursor: pointer;
}
.player input::-webkit-slider-thumb {
  width: 1rem;
  height: 1rem;
  appearance: none;
  border-radius: 50%;
  background: var(--info);
}
.player input::-moz-range-thumb {
  border: 0;
  border-radius: 50%;
  background: var(--info);
}
.position {
  flex: none;
  min-width: 2.5rem;
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
}
.play-button {
  border: 0;
  background: var(--primary);
  color: var(--on-fill);
}
.play-button .icon:last-child,
.playing .play-button .icon:first-child {
  display: none;
}
.playing .play-button .icon:last-child {
  display: block;
}
.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(10.5rem, 1fr));
  gap: 0.75rem;
  margin-top: 0.5rem;
}
.photo-grid figure {
  position: relative;
  break-inside: avoid;
}
.photo-grid figcaption strong {
  margin-right: 0.25rem;
}
.thumbnail {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.375rem;
  margin-bottom: 0.375rem;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: 12px;
  background: var(--neutral-tint);
}
.thumbnail img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}
a.thumbnail {
  cursor: zoom-in;
}
.photo-marks {
  position: absolute;
  inset: 0.5rem 0.5rem auto;
  pointer-events: none;
}
.photo-viewer {
  color-scheme: dark;
  width: 100vw;
  max-width: none;
  height: 100dvh;
  max-height: none;
  border: 0;
  background: var(--background);
  color: var(--text);
}
.photo-viewer[open] {
  display: grid;
  grid-template-rows: auto minmax(0, 1fr);
  gap: 1rem;
}
.photo-viewer header {
  display: flex;
  align-items: center;
  gap: 0.5rem;
}
.photo-viewer strong {
  flex: 1;
}
.photo-viewer img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}
.timeline > li {
  position: relative;
  break-inside: avoid;
}
.timeline > li:not(:last-child) {
  padding-bottom: 1rem;
}
.timeline > li:not(:last-child)::before {
  content: '';
  position: absolute;
  inset: 2rem auto 0.25rem 0.875rem;
  border-left: 1px solid var(--border);
}
.timeline .icon-tile {
  width: 1.75rem;
  height: 1.75rem;
  border-radius: 50%;
}
.timeline .icon {
  width: 1rem;
  height: 1rem;
}
.timeline strong {
  font-weight: 500;
}
.history-detail {
  margin-top: 0.375rem;
  padding: 0.5rem 0.625rem;
  border-radius: 8px;
  background: var(--background);
  font-size: 0.8125rem;
}
.history-detail li + li {
  margin-top: 0.25rem;
}
.print-header {
  display: none;
}

/* Narrower windows */

@media screen and (width < 78rem) {
  .case-table .avatar {
    display: none;
  }
  .case-table :is(th, td).numeric {
    padding-right: 0.75rem;
  }
  .case-table time {
    display: block;
    white-space: normal;
    text-wrap: balance;
  }
  .report {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media screen and (width < 68rem) {
  :root {
    --page-padding: 1.25rem;
  }
  .shell {
    grid-template: auto 1fr / minmax(0, 1fr);
  }
  .sidebar {
    position: static;
    display: grid;
    grid-template-columns: 1fr auto;
    gap: 0.75rem;
    height: auto;
    padding: 0.875rem var(--page-padding) 0.625rem;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }
  .sidebar nav {
    flex-direction: row;
    grid-area: 2 / 1 / auto / -1;
    overflow-x: auto;
  }
  .sidebar nav .label {
    display: none;
  }
  .status-tabs a {
    flex: auto;
    justify-content: center;
    gap: 0.25rem;
    padding-inline: 0.25rem;
    font-size: 0.8125rem;
  }
  .report-header h1 {
    font-size: 1.125rem;
  }
  .account {
    padding: 0;
    border: 0;
  }
}

@media screen and (width < 40rem) {
  fieldset,
  .diagrams {
    grid-template-columns: minmax(0, 1fr);
  }
  .facts {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .case-table {
    min-width: 44rem;
  }
  .report-header {
    position: static;
  }
}

/* Print */

@page {
  size: A4;
  margin: 14mm 14mm 16mm;
  @bottom-left {
    content: var(--page-title);
    color: #5b6470;
    font:
      8pt Nunito,
      sans-serif;
  }
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    color: #5b6470;
    font:
      8pt Nunito,
      sans-serif;
  }
}

@media print {
  :root {
    color-scheme: light;
    font-size: 13px;
    print-color-adjust: exact;
  }
  body,
  .report-header {
    background: none;
  }
  .sidebar,
  .skip-link,
  .button,
  .icon-button,
  .text-button,
  .player,
  .toolbar,
  .screen-only,
  dialog {
    display: none;
  }
  /* Block layout lets a page break fall between any two sections. */
  .shell,
  .content,
  .report,
  .stack {
    display: block;
  }
  .stack > * + *,
  .report > * + * {
    margin-top: 0.875rem;
  }
  .content {
    padding: 0;
  }
  .card {
    padding: 0.875rem 0 0;
    border-width: 1px 0 0;
    border-radius: 0;
  }
  .print-header {
    display: flex;
    align-items: center;
    gap: 0.625rem;
    margin-bottom: 1.25rem;
  }
  .print-header strong {
    flex: 1;
  }
  .report-header {
    position: static;
    margin: 0 0 1rem;
    padding: 0;
  }
  .report :target {
    outline: 0;
  }
  .keep-together,
  .diagrams,
  .facts,
  .recording,
  .flag-list li,
  .notice {
    break-inside: avoid;
  }
  .recording .stack > * {
    margin-top: 0;
  }
  .diagrams {
    grid-template-columns: 42% 42% auto;
  }
  .legend {
    flex-direction: column;
    grid-column: auto;
    padding-top: 1.25rem;
  }
  .photo-grid {
    grid-template-columns: repeat(4, 1fr);
  }
  .photo-marks {
    position: static;
    margin-bottom: 0.25rem;
  }
  details::details-content {
    content-visibility: visible;
  }
  .thumbnail img {
    object-fit: contain;
  }
  .timeline > li:not(:last-child) {
    padding-bottom: 0.5rem;
  }
  .spread,
  h2,
  h3 {
    break-after: avoid;
  }
  a {
    color: inherit;
    text-decoration: none;
  }
}
