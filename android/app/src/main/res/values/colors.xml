<resources>
    <color name="primary">#006EC2</color>
    <color name="background">#F4F6F9</color>
</resources>
