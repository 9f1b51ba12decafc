<!-- Written by artwork/draw.ts. -->
<resources>
  <color name="background">#1A1A2E</color>
  <color name="fill">#2D3250</color>
  <color name="text">#F4F6FB</color>
  <color name="muted">#AEB6CF</color>
  <color name="accent">#00D9FF</color>
  <color name="on_accent">#04222B</color>
  <color name="launcher">#006B7A</color>
</resources>
