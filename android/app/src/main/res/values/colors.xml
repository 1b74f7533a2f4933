<resources>
  <color name="canvas">#000000</color>
  <color name="ink">#F2F2F2</color>
  <color name="accent">#C9F24B</color>
</resources>
