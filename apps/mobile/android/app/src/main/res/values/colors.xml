<!-- Written by artwork/draw.ts. -->
<resources>
  <color name="background">#FAFAFA</color>
  <color name="fill">#ECEFF0</color>
  <color name="text">#11181C</color>
  <color name="muted">#546168</color>
  <color name="accent">#006B7A</color>
  <color name="on_accent">#FFFFFF</color>
  <color name="launcher">#006B7A</color>
</resources>
