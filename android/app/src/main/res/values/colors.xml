<!-- These values and those of values-night repeat src/presentation/constants/theme.ts. -->
<resources>
    <color name="ic_launcher_background">#1E40AF</color>
    <color name="app_background">#F1F5F9</color>
    <color name="app_primary">#1E40AF</color>
</resources>
