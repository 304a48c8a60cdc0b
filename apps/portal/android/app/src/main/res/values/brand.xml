<!-- Written by `npm run brand` from src/config/brand.ts. -->
<resources>
  <string name="app_name" formatted="false">"Payment Portal"</string>
  <color name="brand">#1a73e8</color>
</resources>
