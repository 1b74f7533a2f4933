<resources>
  <string name="app_name">Verkaç</string>
</resources>
