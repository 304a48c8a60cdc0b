<resources>
  <color name="launch_background">#f8f9fa</color>
</resources>
