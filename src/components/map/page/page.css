html, body, #map { height: 100%; margin: 0; }
#map { background: var(--pressed); font-family: sans-serif; -webkit-tap-highlight-color: transparent; }

.grid .leaflet-tile {
  background-image:
    linear-gradient(var(--header) 1px, transparent 1px),
    linear-gradient(90deg, var(--header) 1px, transparent 1px);
  background-size: 64px 64px;
  opacity: 0.6;
}

#map .leaflet-control-scale-line {
  border-color: var(--text);
  color: var(--text);
  font-size: 13px;
  font-weight: bold;
}

.controls button {
  position: relative;
  display: block;
  width: 48px;
  height: 48px;
  margin-top: 6px;
  border: 1px solid var(--outline);
  border-radius: 6px;
  background: var(--surface);
  cursor: pointer;
}
.controls button:active { background: var(--card); }
.controls .centre { display: none; }
.located .controls .centre { display: block; }

/* Every symbol is drawn with borders, so the page needs no image or font. */
.controls button::before, .controls button::after, .marker::before, .marker::after {
  position: absolute;
  top: 50%;
  left: 50%;
  box-sizing: border-box;
  transform: translate(-50%, -50%);
}
.zoom-in::before, .zoom-out::before { content: ''; width: 18px; border-top: 3px solid var(--text); }
.zoom-in::after { content: ''; height: 18px; border-left: 3px solid var(--text); }
.centre::before { content: ''; width: 24px; height: 24px; border: 2px solid var(--text); border-radius: 50%; }
.centre::after { content: ''; border: 5px solid var(--action); border-radius: 50%; }

.position {
  box-sizing: border-box;
  border: 3px solid var(--surface);
  border-radius: 50%;
  background: var(--action);
  box-shadow: 0 0 0 1px var(--action);
}

.marker::before { content: ''; border-radius: 50%; font: bold 15px/1 sans-serif; text-align: center; }
.corner::before { width: 14px; height: 14px; border: 3px solid var(--text); background: var(--surface); }
.selected::before {
  width: 30px;
  height: 30px;
  border: 5px solid var(--surface);
  background: var(--text);
  box-shadow: 0 0 0 3px var(--text);
}
.known::before { width: 24px; height: 24px; border: 7px double var(--text); background: var(--surface); }
.weak::before { width: 18px; height: 18px; border: 4px dotted var(--warning); background: var(--surface); }
.between::before {
  content: '+';
  width: 18px;
  height: 18px;
  border: 1px solid var(--outline);
  background: var(--surface);
  color: var(--text);
}
.alert::before {
  content: '!';
  width: 26px;
  height: 26px;
  border: 2px solid var(--surface);
  background: var(--error);
  color: var(--surface);
  line-height: 22px;
}
.pin::before {
  width: 26px;
  height: 26px;
  margin-top: -18px;
  border: 8px solid var(--text);
  border-bottom-right-radius: 0;
  background: var(--surface);
  box-shadow: 0 0 0 2px var(--surface);
  transform: translate(-50%, -50%) rotate(45deg);
}
