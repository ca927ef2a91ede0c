<resources>
    <string name="app_name">Jotfold</string>
</resources>
